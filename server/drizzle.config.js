export default {
	dialect: "mysql",
	casing: "snake_case",
	schema: "./database/schema.js",
	out: "./database/migrations",
};
