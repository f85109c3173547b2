export * from './blocks';
export * from './document';
export * from './html';
export * from './table';
