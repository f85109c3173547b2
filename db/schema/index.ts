export * from './contract';
export * from './costs';
export * from './credit';
export * from './farmerAccount';
export * from './fleet';
export * from './fuelIntervals';
export * from './local';
export * from './profile';
