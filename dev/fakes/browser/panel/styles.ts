export const WIDE_WINDOW_QUERY = '(min-width: 701px)';

// The transform makes the body the containing block of modals, which have a fixed position.
export const PANEL_STYLES = `
html {
  display: flex; align-items: center; justify-content: center; gap: 32px; overflow: hidden;
  color-scheme: light dark; background: light-dark(#E5E7EB, #030712);
}
html > body {
  flex: none; width: 390px; height: min(844px, 100vh - 40px); margin: 0 0 0 16px;
  overflow: hidden; transform: translateZ(0);
  border-radius: 32px; box-shadow: 0 0 0 8px light-dark(#111827, #273349);
}
#device-panel {
  flex: 0 1 620px; max-height: calc(100vh - 24px); margin-right: 12px; overflow-y: auto;
  display: grid; grid-template-columns: repeat(auto-fit, minmax(230px, 1fr)); gap: 12px;
  font: 13px/1.4 system-ui, sans-serif; color: light-dark(#111827, #F3F4F6);
  accent-color: #2D5AF0;

  h1 { grid-column: 1 / -1; margin: 0; font-size: 18px; }
  h2 {
    margin: 0 0 6px; font-size: 11px; letter-spacing: 0.06em; text-transform: uppercase;
    color: light-dark(#4B5563, #A9B2C3);
  }
  section { padding: 14px 16px; border-radius: 16px; background: light-dark(#FFFFFF, #172033); }
  label { display: flex; align-items: center; justify-content: space-between; min-height: 30px; }
  input[type='number'], select {
    box-sizing: border-box; width: 120px; padding: 3px 6px; font: inherit;
    border: 1px solid light-dark(#D1D5DB, #273349); border-radius: 8px;
  }
  output { font-weight: 600; }
  .buttons { display: flex; flex-wrap: wrap; gap: 6px; margin-top: 8px; }
  button {
    padding: 7px 12px; border: 0; border-radius: 12px; font: inherit; font-weight: 600;
    color: light-dark(#2D5AF0, #93ACFF); background: light-dark(#EAEFFE, #22315C); cursor: pointer;
  }
  button:active { opacity: 0.6; }
  ul { max-height: 180px; margin: 0; padding: 0; overflow-y: auto; list-style: none; }
  ul:empty::before { content: 'What the app hands to another app appears here.'; }
  li { padding: 4px 0; overflow-wrap: anywhere; }
}`;
