// NativeWind compiles global.css in Metro. Jest maps the import to this empty module.
export {};
