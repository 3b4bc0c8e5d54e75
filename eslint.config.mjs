export { default } from "@edgeball/eslint-config";
