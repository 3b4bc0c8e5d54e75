export { asDb, openPool, type Db, type Pool } from "./connection";
export { migrate, withSetupLock } from "./migrate";
