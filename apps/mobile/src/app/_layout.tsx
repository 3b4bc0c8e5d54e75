export { Root as default } from "../components/shell/Root";
export { CrashScreen as ErrorBoundary } from "../components/shell/DeadEnds";
