/** The names of the tables, in any schema, that hold this text or these bytes anywhere in a row. */
export async function tablesHolding(world, needle) {
  const tables = await world.sql(
    `select format('%I.%I', schemaname, tablename) as path, tablename as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  // Bytes are dumped in hex.
  const forms = [Buffer.from(needle).toString("hex")];
  if (typeof needle === "string") forms.push(needle.toLowerCase());

  const holding = await world.sql(
    tables
      .map(
        ({ path, name }) =>
          `(select '${name}' as name from ${path} dumped where lower(dumped::text) like any($1) limit 1)`,
      )
      .join(" union all "),
    forms.map((form) => `%${form}%`),
  );
  return holding.map(({ name }) => name).sort();
}
