import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PageList } from '../../components/nav/PageScroll';
import { PageTitle } from '../../components/nav/Screen';
import { useOverlay } from '../../hooks/useOverlay';
import { countChanges, getChanges, hasChanges } from '../../lib/import/changes';
import {
  columnStepChanged,
  selectReplacesConflicts,
} from '../../store/ratingImport/ratingImportSlice';
import { applyImport } from '../../store/ratingImport/thunks';
import { joinDetails } from '../../utils/format';
import { ColumnSummary } from './ColumnSummary';
import { ImportAction } from './ImportAction';
import { ImportCounts } from './ImportCounts';
import { ImportFailure } from './ImportFailure';
import { ImportOptions } from './ImportOptions';
import { ListPicker } from './ListPicker';
import { PREVIEW_LISTS } from './previewLists';

export function ImportPreview({ preview, isPlanning }) {
  const { fileName, source, options, plan } = preview;
  const dispatch = useDispatch();
  const replacesConflicts = useSelector(selectReplacesConflicts);
  const [listName, setListName] = useState(null);
  const counts = countChanges(getChanges(plan), replacesConflicts);
  const needsDateOrder = source.hasAmbiguousDates && options.dateOrder === null;

  // The Undo of a chosen match applies to this preview alone.
  const { dismissToast } = useOverlay();
  useEffect(() => dismissToast, [dismissToast]);

  const lists = PREVIEW_LISTS.filter(({ name }) => plan[name].length > 0);
  const list = lists.find(({ name }) => name === listName) ?? lists[0];

  const header = (
    <>
      <PageTitle
        title="Review import"
        description={joinDetails(fileName, source.formatName)}
      />
      <ImportFailure />
      <ImportCounts counts={counts} />
      {source.layout && (
        <ColumnSummary
          source={source}
          onPress={() => dispatch(columnStepChanged('edit'))}
        />
      )}
      <ImportOptions preview={preview} replacesConflicts={replacesConflicts} />
      <ListPicker
        plan={plan}
        lists={lists}
        list={list}
        onChange={setListName}
      />
    </>
  );

  return (
    <>
      <PageList
        data={plan[list.name]}
        renderItem={list.renderItem}
        ListHeaderComponent={header}
      />
      <ImportAction
        label="Apply import"
        isBusy={isPlanning}
        disabled={!hasChanges(counts)}
        disabledReason={needsDateOrder ? 'Choose the date order first.' : null}
        onPress={() => dispatch(applyImport())}
      />
    </>
  );
}
