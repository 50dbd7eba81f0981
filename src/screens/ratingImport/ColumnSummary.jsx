import { ListRow } from '../../components/ui/ListRow';
import { ROLE_LABELS } from '../../lib/import/sheets/roles';
import { getColumnName, NOT_IMPORTED } from './columnNames';

function describeReadColumn(column, role) {
  const name = getColumnName(column);
  const label = ROLE_LABELS[role];
  return name.toLowerCase() === label.toLowerCase()
    ? name
    : `${name} as ${label}`;
}

const formatLine = (label, names) =>
  names.length > 0 && `${label}: ${names.join(', ')}`;

/** Names every column and sheet of `source`, with its role. */
export function ColumnSummary({ source, onPress }) {
  const { columns, sheets, layout } = source;
  const { roles, sheetIndex } = layout;
  const lines = [
    formatLine(
      'Read',
      columns
        .filter(({ index }) => roles[index] !== null)
        .map(column => describeReadColumn(column, roles[column.index])),
    ),
    formatLine(NOT_IMPORTED, [
      ...columns
        .filter(({ index }) => roles[index] === null)
        .map(getColumnName),
      ...sheets
        .filter(({ rows }, index) => index !== sheetIndex && rows.length > 0)
        .map(({ name }) => `the sheet “${name}”`),
    ]),
  ];
  return (
    <ListRow
      title="Columns"
      detail={lines.filter(Boolean).join('\n')}
      hasChevron
      onPress={onPress}
    />
  );
}
