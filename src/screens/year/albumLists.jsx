// The album list of each figure of a year. Each has a `title`, a
// `description`, its `items` and the `AlbumRow` props of an item.
import { AlbumScore } from '../../components/library/MediaRows';
import { Text } from '../../components/ui/Text';
import { ValueChange } from '../../components/ui/ValueChange';
import { MAX_RATING, RATING_STEP } from '../../lib/scoring';
import {
  formatCount,
  formatDuration,
  formatAlbumScore,
} from '../../utils/format';

export const formatRatingBin = rating =>
  rating === MAX_RATING ? String(rating) : `${rating}–${rating + RATING_STEP}`;

const getTextProps = text => ({
  trailing: <Text variant="rowValue">{text}</Text>,
});

const getScoreProps = ({ album, score, isOverridden }) => ({
  trailing: <AlbumScore album={{ ...album, score, isOverridden }} />,
});

export const getPlayCountProps = item =>
  getTextProps(formatCount(item.playCount, 'listen'));

export const getChangeProps = item => ({
  detail: item.scoreChange > 0 ? 'Grew on you' : 'Faded',
  trailing: (
    <ValueChange
      prefix={`${formatAlbumScore(item.baseline)} →`}
      valueText={formatAlbumScore(item)}
    />
  ),
});

/** Each takes the result of `loadYear` and the route's params. */
export const LIST_GETTERS = {
  heard: ({ year, lists }) => ({
    title: 'Albums heard',
    description: `Played through in ${year}, best first.`,
    items: lists.heard,
    getRowProps: getScoreProps,
  }),
  firstListens: ({ year, lists }) => ({
    title: 'First listens',
    description: `Never played through or rated before ${year}.`,
    items: lists.firstListens,
    getRowProps: getScoreProps,
  }),
  hours: ({ year, lists, durationSec }) => ({
    title: 'Hours',
    description: `${formatDuration(durationSec)} of music in ${year}.`,
    items: lists.hours,
    getRowProps: item => getTextProps(formatDuration(item.durationSec)),
  }),
  discoveries: ({ year, lists }) => ({
    title: 'Best discoveries',
    description: `New to you in ${year}, with that year’s scores.`,
    items: lists.discoveries,
    getRowProps: getScoreProps,
  }),
  mostPlayed: ({ year, lists }) => ({
    title: 'Most played',
    description: `Played through more than once in ${year}.`,
    items: lists.mostPlayed,
    getRowProps: getPlayCountProps,
  }),
  changes: ({ year, lists }) => ({
    title: 'Changes of mind',
    description: `Scores that you revised in ${year}.`,
    items: lists.rises.concat(lists.falls),
    getRowProps: getChangeProps,
  }),
  ratings: ({ year, ratingBins }, { rating }) => ({
    title: `Rated ${formatRatingBin(rating)}`,
    description: `The albums of the tracks that you rated so in ${year}.`,
    items: ratingBins.find(bin => bin.rating === rating)?.items ?? [],
    getRowProps: item => getTextProps(formatCount(item.count, 'track')),
  }),
};
