export default {
  dialect: 'postgresql',
  schema: './src/db/schema/*.js',
  out: './migrations',
  casing: 'snake_case',
};
