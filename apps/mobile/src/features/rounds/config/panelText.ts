export const PANEL_TITLE = 'Rounds';
export const PANEL_SUBTITLE = 'Go back to any round. Later ones are kept.';
