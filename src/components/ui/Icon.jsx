import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const drawCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const BOOKMARK_PATH = 'M6.5 4h11v16.5L12 16.5l-5.5 4z';

// Path data on a 24 × 24 grid.
const STROKED_PATHS = {
  account: `${drawCircle(12, 8, 4)}M4.5 20.5c.8-3.6 3.7-5.5 7.5-5.5s6.7 1.9 7.5 5.5`,
  add: 'M12 5v14M5 12h14',
  album: drawCircle(12, 12, 9) + drawCircle(12, 12, 2.5),
  arrowDown: 'M12 5v14M6 13l6 6 6-6',
  arrowRight: 'M4 12h16M14 6l6 6-6 6',
  arrowUp: 'M12 19V5M6 11l6-6 6 6',
  backspace: 'M9 5h12v14H9l-6-7zM12 9.5l5 5M17 9.5l-5 5',
  bookmark: BOOKMARK_PATH,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronDown: 'M5 9l7 7 7-7',
  chevronLeft: 'M15 5l-7 7 7 7',
  chevronRight: 'M9 5l7 7-7 7',
  clock: `${drawCircle(12, 12, 8.5)}M12 7v5l3.2 2.2`,
  close: 'M6 6l12 12M18 6L6 18',
  cloud: 'M7 19a4.5 4.5 0 0 1-.6-8.96 6 6 0 0 1 11.5 1A4 4 0 0 1 17.5 19z',
  download: 'M12 4v11M7.5 10.5L12 15l4.5-4.5M4.5 16v4h15v-4',
  drag: 'M5 9h14M5 15h14',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  file: 'M6 3h8l5 5v13H6zM14 3v5h5',
  focus: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  grid: 'M4 4h6.5v6.5H4zM13.5 4H20v6.5h-6.5zM4 13.5h6.5V20H4zM13.5 13.5H20V20h-6.5z',
  gridAdd:
    'M4 4h6.5v6.5H4zM13.5 4H20v6.5h-6.5zM4 13.5h6.5V20H4zM16.75 13.5V20M13.5 16.75H20',
  hide: `M3 12c2-4 5-6 9-6s7 2 9 6c-2 4-5 6-9 6s-7-2-9-6zM4.5 20l15-16${drawCircle(12, 12, 2.5)}`,
  link: 'M9.5 14.5l5-5M11 6.5l1.5-1.5a4.6 4.6 0 0 1 6.5 6.5L17.5 13M13 17.5L11.5 19A4.6 4.6 0 0 1 5 12.5L6.5 11',
  list: 'M4 6h16M4 12h16M4 18h10',
  listAdd: 'M4 6h16M4 12h9M4 18h9M18 12v7M14.5 15.5h7',
  lock: 'M5.5 10.5h13V20h-13zM8.5 10.5v-3a3.5 3.5 0 0 1 7 0v3',
  moon: 'M20 14.2A8.3 8.3 0 1 1 9.8 4 7.3 7.3 0 0 0 20 14.2z',
  note: 'M5 4h14v11l-5 5H5zM9 9h6M9 13h3',
  number: 'M10 4L8 20M16 4l-2 16M5 9h15M4 15h15',
  ranking: 'M6 20v-9M12 20V4M18 20v-6',
  refresh: 'M19.5 13A7.6 7.6 0 1 1 18 7.5L20 10M20 4.5V10h-5.5',
  remove: 'M5 12h14',
  search: `${drawCircle(11, 11, 7)}M16.2 16.2L20.5 20.5`,
  settings: `M12 2.8l8 4.6v9.2l-8 4.6-8-4.6V7.4z${drawCircle(12, 12, 3.2)}`,
  shuffle:
    'M3 7h3.5l9 10H21M3 17h3.5l2.3-2.5M13.2 9.5L15.5 7H21M18 4l3 3-3 3M18 14l3 3-3 3',
  filter: 'M4 5h16l-6 7.5V19l-4 1.5v-8z',
  trash: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l.8 13h9.4l.8-13',
  upload: 'M12 15V4M7.5 8.5L12 4l4.5 4.5M4.5 16v4h15v-4',
  warning: 'M12 4l9 16H3zM12 10v4.5M12 17.2v.1',
};

const FILLED_PATHS = {
  bookmarkFilled: BOOKMARK_PATH,
  more:
    drawCircle(5.5, 12, 0.7) +
    drawCircle(12, 12, 0.7) +
    drawCircle(18.5, 12, 0.7),
  next: 'M5.5 5.5l10 6.5-10 6.5zM18.5 5.5v13',
  pause: 'M7.5 5.5h2v13h-2zM14.5 5.5h2v13h-2z',
  play: 'M8 5.5l11 6.5-11 6.5z',
  previous: 'M18.5 5.5l-10 6.5 10 6.5zM5.5 5.5v13',
};

export function Icon({ name, size = 22, color = 'textPrimary' }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={FILLED_PATHS[name] ?? STROKED_PATHS[name]}
        fill={name in FILLED_PATHS ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
