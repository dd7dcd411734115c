import pg from 'pg';

/** Returns the rows of every table, as JSON text, by qualified table name. The tables come from the schema. */
export async function readAllTables(pool) {
  const {rows: tables} = await pool.query(
    "select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const contents = {};
  for (const {schemaname, tablename} of tables) {
    const tableName = `${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)}`;
    const {rows} = await pool.query(`select to_jsonb(record)::text as json from ${tableName} as record`);
    contents[`${schemaname}.${tablename}`] = rows.map(row => row.json);
  }
  return contents;
}

/** Returns the names of the tables in which some row contains one of `texts`. */
export async function listTablesContaining(pool, texts) {
  return Object.entries(await readAllTables(pool))
    .filter(([, rows]) => rows.some(row => texts.some(text => row.includes(text))))
    .map(([tableName]) => tableName);
}
