import { ConfirmationSheet } from './ConfirmationSheet';
import { MenuSheet } from './MenuSheet';
import { TextPromptSheet } from './TextPromptSheet';

export const createSheetShortcuts = openSheet => ({
  showMenu: props => openSheet(MenuSheet, props),
  requestConfirmation: async props =>
    (await openSheet(ConfirmationSheet, props)) === true,
  requestText: props => openSheet(TextPromptSheet, props),
});
