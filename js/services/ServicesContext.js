import {createContext, useContext} from 'react';

/** The phone's capabilities. The entry point creates them, so no screen imports a native library. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
