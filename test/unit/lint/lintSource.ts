import { ESLint } from 'eslint';

const eslint = new ESLint();

/** Lints `source` with the project's configuration, as if it were the file at `filePath`. */
export async function lintSource(filePath: string, source: string, ruleIdPattern: RegExp) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.filter(({ fatal, ruleId }) => fatal || ruleIdPattern.test(ruleId ?? ''));
}
