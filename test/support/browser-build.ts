export { buildBrowserApp as default } from "@edgeball/dev-server/browser-build";
