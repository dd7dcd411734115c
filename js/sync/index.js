export * from './hooks';
export {LogbookError} from './LogbookError';
export {SessionProvider} from './SessionProvider';
export {StoreErrorScreen} from './StoreErrorScreen';
export {useManualSync} from './useManualSync';
