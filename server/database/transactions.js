import { getTableColumns, sql } from "drizzle-orm";
import { drizzleOn } from "./open.js";

// Building a query costs Drizzle more than running it costs MySQL, and a prepared one belongs to
// the instance that made it. So each connection keeps an instance, which `db.transaction` does not do.

const instances = new WeakMap();

export async function inTransaction(db, work) {
	const lent = await db.$client.getConnection();
	if (!instances.has(lent.connection)) instances.set(lent.connection, drizzleOn(lent));
	try {
		await lent.beginTransaction();
		const result = await work(instances.get(lent.connection));
		await lent.commit();
		return result;
	} catch (error) {
		await lent.rollback();
		throw error;
	} finally {
		lent.release();
	}
}

export const param = sql.placeholder;

/** Gives `run(db, params)` for a query that `build(db)` has to make only once. */
export function prepared(build) {
	const queries = new WeakMap();
	return (db, params) => {
		if (!queries.has(db)) queries.set(db, build(db).prepare());
		return queries.get(db).execute(params);
	};
}

/** Gives `insert(db, row)`, for rows that have every column. */
export const preparedInsert = (table) =>
	prepared((db) =>
		db
			.insert(table)
			.values(
				Object.fromEntries(Object.keys(getTableColumns(table)).map((name) => [name, param(name)])),
			),
	);
