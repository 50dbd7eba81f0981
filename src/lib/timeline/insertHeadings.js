import { groupItems } from '../../utils/collections';
import { getPeriod } from '../history/periods';

const getGroupId = ({ id, albumId, groupTime }) =>
  groupTime === undefined ? id : `albumPlay ${albumId} ${groupTime}`;

/**
 * Returns the list items for `entries`, which are newest first. The entries of one
 * listen follow one 'albumPlay' item, on the 'day' of the newest of them.
 */
export function insertHeadings(entries) {
  let dayStart = Infinity;
  return Array.from(groupItems(entries, getGroupId)).flatMap(([id, group]) => {
    const { time, albumId, groupTime } = group[0];
    const headings = [];
    if (time < dayStart) {
      dayStart = getPeriod(time, 'day').startTime;
      headings.push({ id: `day ${dayStart}`, kind: 'day', time: dayStart });
    }
    if (groupTime !== undefined) {
      headings.push({ id, kind: 'albumPlay', albumId });
    }
    return headings.concat(group);
  });
}
