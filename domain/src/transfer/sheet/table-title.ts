import type { Grid } from './cell';
import type { ColumnRoles } from './column-roles';

const TITLE = /^(?!.*(?:得点[^率]|点数|素点|成績[と・])).*(偏差値|得点率)の?(?:推移|一覧表?|表|記録|まとめ)$/;

/**
 * Under 偏差値の推移, a table's bare figures are no scores. `lead` is what stands over its first line. A table that
 * uses the title's word itself says which figures are meant, and is left as it is.
 */
export function underTitle(roles: ColumnRoles, lead: Grid, lines: Grid): ColumnRoles {
  const [title, word] = lead.map((line) => TITLE.exec(line.find(Boolean) ?? '')).find(Boolean) ?? [];
  if (!word || roles.values.some(({ measure }) => measure === 'raw')) return roles;
  if ([...lead, ...lines].some((line) => line.some((text) => text !== title && text.includes(word)))) return roles;

  if (word === '偏差値') {
    return { ...roles, values: roles.values.map((column) => ({ ...column, measure: column.measure ?? 'deviation' })) };
  }
  return { ...roles, values: [], unused: [...roles.unused, title as string] };
}
