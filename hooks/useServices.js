import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** What the entry point handed in: `{ api, push, billing }`. */
export const useServices = () => use(ServicesContext);
