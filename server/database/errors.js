// Drizzle wraps the driver's error, which has the code.
const driverError = (error) => error.cause ?? error;

const MARIADB_CONNECTION_KILLED = 1927;
const PASSING_TROUBLE = [
	"ER_SERVER_SHUTDOWN",
	"ER_CON_COUNT_ERROR",
	"ER_QUERY_INTERRUPTED",
	"ER_LOCK_WAIT_TIMEOUT",
	"ER_LOCK_DEADLOCK",
];

export const isDuplicate = (error) => driverError(error).code === "ER_DUP_ENTRY";

export function isDatabaseAway(error) {
	const { fatal, code, errno } = driverError(error);
	return fatal === true || PASSING_TROUBLE.includes(code) || errno === MARIADB_CONNECTION_KILLED;
}
