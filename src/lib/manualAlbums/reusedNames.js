import { isVariousArtists } from '../tags/names';

const REUSED_TITLE_PATTERN =
  /^(?:the )?(?:greatest hits|(?:very )?best of.*|live|demos?|ep|singles|untitled)$/;

/** Whether different albums commonly share this artist and title. */
export const areReusedNames = (artistName, titleKey) =>
  REUSED_TITLE_PATTERN.test(titleKey) || isVariousArtists(artistName);
