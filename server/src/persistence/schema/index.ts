export * from './accounts';
export * from './installation';
export * from './jobs';
export * from './shifts';
export * from './shops';
