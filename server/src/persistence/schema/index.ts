export * from './accounts';
export * from './addresses';
export * from './installation';
export * from './jobs';
export * from './shifts';
export * from './shops';
