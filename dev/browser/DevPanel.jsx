import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { TEST_LOGIN } from '../firebase/testLogin';
import { loadSampleData } from '../loadSampleData';

const DROPPED_RECORD_COUNT = 3;
const SLOW_SCAN_DELAY_MS = 8000;
const RESET_QUESTION = 'Delete every rating, note and setting of this library?';

const LIBRARY_LINKS = [
  { label: 'Default', search: '' },
  { label: '50,000 tracks', search: '?trackCount=50000' },
  { label: 'Empty', search: '?library=empty' },
  { label: 'Access denied', search: '?permission=denied' },
];

function DevPanel({ store, services, storage }) {
  const { audioRoute, mediaLibrary } = services;
  const [statusText, setStatusText] = useState('');
  const [isScanSlow, setIsScanSlow] = useState(false);

  async function handleLoadHistory() {
    setStatusText('Loading sample listening…');
    try {
      const albumCount = await store.dispatch(loadSampleData());
      setStatusText(
        albumCount > 0
          ? 'Sample listening loaded.'
          : 'The library is empty. Allow music access and let the scan finish first.',
      );
    } catch (error) {
      setStatusText(error.message);
    }
  }

  function handleDropRecords() {
    mediaLibrary.dropRecords(DROPPED_RECORD_COUNT);
    mediaLibrary.emitChange();
    setStatusText(`${DROPPED_RECORD_COUNT} songs were removed from the phone.`);
  }

  function handleRestoreRecords() {
    mediaLibrary.restoreRecords();
    mediaLibrary.emitChange();
    setStatusText('Every song is back on the phone.');
  }

  function handleToggleSlowScan() {
    mediaLibrary.setScanDelay(isScanSlow ? 0 : SLOW_SCAN_DELAY_MS);
    setIsScanSlow(!isScanSlow);
  }

  function handleConnectHeadphones() {
    audioRoute.emitConnect();
    setStatusText('Headphones connected.');
  }

  async function handleReset() {
    // eslint-disable-next-line no-alert -- The panel has no dialog of its own.
    if (window.confirm(RESET_QUESTION)) {
      await storage.destroy();
      window.parent.location.reload();
    }
  }

  return (
    <>
      <h1>Dev panel</h1>
      <p>Controls for the simulated phone.</p>

      <h2>Stored data</h2>
      <button onClick={handleLoadHistory}>
        Load three years of sample listening
      </button>
      <button onClick={handleReset}>Reset</button>

      <h2>Phone</h2>
      <button onClick={handleDropRecords}>Drop records</button>
      <button onClick={handleRestoreRecords}>Restore records</button>
      <button aria-pressed={isScanSlow} onClick={handleToggleSlowScan}>
        Slow scan
      </button>
      <button onClick={handleConnectHeadphones}>Connect headphones</button>

      <h2>Library source</h2>
      {LIBRARY_LINKS.map(({ label, search }) => (
        <a
          key={label}
          href={`/${search}`}
          aria-current={search === location.search}
        >
          {label}
        </a>
      ))}

      <h2>Test login for cloud backup</h2>
      <p>
        <code>{TEST_LOGIN.email}</code>
      </p>
      <p>
        <code>{TEST_LOGIN.password}</code>
      </p>

      <p role="status">{statusText}</p>
    </>
  );
}

/** Renders the panel beside the phone frame. A narrow window has neither. */
export function mountDevPanel(props) {
  const container =
    window.frameElement?.ownerDocument.getElementById('dev-panel');
  if (container) {
    createRoot(container).render(<DevPanel {...props} />);
  }
}
