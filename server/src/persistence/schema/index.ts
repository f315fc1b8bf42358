export * from './accounts';
export * from './addresses';
export * from './customers';
export * from './installation';
export * from './jobs';
export * from './shifts';
export * from './shops';
export * from './tickets';
