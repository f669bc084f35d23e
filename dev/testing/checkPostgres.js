export { exitUnlessPostgresAnswers as default } from '../database.js';
