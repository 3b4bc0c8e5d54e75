const onlyWorkspaces = (...names) => ({
  regex: `^@edgeball/(?!(${names.join("|")})(/|$))`,
  message: `This workspace may import: ${names.join(", ") || "no other"}.`,
});

const drizzle = {
  regex: "^(drizzle-orm|@edgeball/db/schema)",
  message: "Only repositories touch Drizzle.",
};
const transport = {
  regex: "^(@orpc/|socket\\.io|node:http)|/(routers|sockets)/",
  message: "Services and repositories know no HTTP and no sockets.",
};
const iconBarrel = {
  regex: "^phosphor-react-native$",
  allowTypeImports: true,
  message: "The barrel doubles the bundle. Use components/icons.",
};
const notFolders = (...folders) => ({
  regex: `^\\..*/(${folders.join("|")})/`,
  message: "Layers import the next one down, never upwards.",
});

const api = onlyWorkspaces("contract", "db", "rules");
const mobile = onlyWorkspaces("contract", "rules", "ui");

// A later, narrower entry replaces an earlier one.
export const boundaries = Object.entries({
  "packages/{rules,ui,env}": [onlyWorkspaces()],
  "packages/{contract,db}": [onlyWorkspaces("rules")],
  "packages/api": [api, drizzle],
  "packages/api/src/{routers,sockets}": [
    api,
    drizzle,
    notFolders("repositories"),
  ],
  "packages/api/src/services": [api, drizzle, transport],
  "packages/api/src/repositories": [api, transport, notFolders("services")],
  "apps/server": [onlyWorkspaces("api", "contract", "db", "env"), drizzle],
  "apps/mobile": [mobile, iconBarrel],
  "apps/mobile/src/components": [mobile, iconBarrel, notFolders("app")],
  "apps/mobile/src/lib": [mobile, iconBarrel, notFolders("app", "components")],
}).map(([folder, patterns]) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  rules: {
    "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
  },
}));
