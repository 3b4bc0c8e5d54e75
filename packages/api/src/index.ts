export { createContext, type Context } from "./context";
export { jobs, sweeps } from "./jobs";
export { router } from "./routers";
export { serveSockets, socketRealtime } from "./sockets";
