import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { PageScrollView } from '../../components/nav/PageScroll';
import { PageTitle } from '../../components/nav/Screen';
import { MenuSheet } from '../../components/overlay/MenuSheet';
import { ChipField } from '../../components/ui/Chip';
import { ListRow, SwitchRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import { useOverlay } from '../../hooks/useOverlay';
import {
  assignRole,
  COMMON_ROLE_LABELS,
  getMissingRoleMessage,
  ROLE_LABELS,
} from '../../lib/import/sheets/roles';
import { columnStepChanged } from '../../store/ratingImport/ratingImportSlice';
import { updateImportOptions } from '../../store/ratingImport/thunks';
import { getColumnName, NOT_IMPORTED } from './columnNames';
import { ImportAction } from './ImportAction';
import { ImportFailure } from './ImportFailure';

const getRoleLabel = role => ROLE_LABELS[role] ?? NOT_IMPORTED;

function ColumnRow({ column, role, detectedRole, onChange }) {
  const { openSheet } = useOverlay();
  const name = getColumnName(column);

  async function chooseRole() {
    const roles = new Set([
      null,
      ...Object.keys(COMMON_ROLE_LABELS),
      detectedRole,
    ]);
    const newRole = await openSheet(MenuSheet, {
      title: `Read “${name}” as`,
      options: Array.from(roles, value => ({
        value,
        label: getRoleLabel(value),
      })),
      selectedValue: role,
    });
    if (newRole !== undefined && newRole !== role) {
      onChange(newRole);
    }
  }

  return (
    <ListRow
      title={name}
      detail={column.samples.join(' · ')}
      numberOfLines={1}
      trailing={
        <Caption
          color={role === null ? 'textSecondary' : 'textPrimary'}
          style={styles.role}
        >
          {getRoleLabel(role)}
        </Caption>
      }
      hasChevron
      onPress={chooseRole}
    />
  );
}

/** The step in which the user assigns a role to each spreadsheet column. */
export function ColumnEditor({ preview, isPlanning }) {
  const dispatch = useDispatch();
  const { columns, columnQuestion, entries, layouts, sheets } = preview.source;
  const { layout } = preview.options;
  const findLayout = index =>
    layouts.find(({ sheetIndex }) => sheetIndex === index);
  const updateLayout = changes =>
    dispatch(updateImportOptions({ layout: { ...layout, ...changes } }));
  const isEmpty = !isPlanning && entries.length === 0;

  return (
    <>
      <PageScrollView>
        <PageTitle
          title="Columns"
          description={
            columnQuestion ?? 'Tap a column to change what it is read as.'
          }
        />
        <ImportFailure />
        {layouts.length > 1 && (
          <ChipField
            label="Sheet"
            options={layouts.map(({ sheetIndex }) => ({
              value: sheetIndex,
              label: sheets[sheetIndex].name,
            }))}
            value={layout.sheetIndex}
            onChange={index =>
              index !== layout.sheetIndex && updateLayout(findLayout(index))
            }
            style={styles.sheets}
          />
        )}
        <SwitchRow
          title="First row has headings"
          value={layout.hasHeader}
          onChange={hasHeader => updateLayout({ hasHeader })}
        />
        <Section title="In the file">
          {columns.map(column => (
            <ColumnRow
              key={column.index}
              column={column}
              role={layout.roles[column.index] ?? null}
              detectedRole={
                findLayout(layout.sheetIndex).roles[column.index] ?? null
              }
              onChange={role =>
                updateLayout({
                  roles: assignRole(layout.roles, column.index, role),
                })
              }
            />
          ))}
        </Section>
      </PageScrollView>
      <ImportAction
        label="Continue"
        disabledReason={
          getMissingRoleMessage(layout.roles) ??
          (isEmpty ? 'No row has a rating or note in these columns.' : null)
        }
        isBusy={isPlanning}
        onPress={() => dispatch(columnStepChanged(null))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  role: { maxWidth: '45%', textAlign: 'right' },
  sheets: { marginTop: 10 },
});
