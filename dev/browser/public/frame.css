.frame-layout {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#e9e9e9, #141414);
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 8px solid light-dark(#0a0a0a, #333333);
  border-radius: 36px;
  background: light-dark(#ffffff, #000000);
}

#dev-panel {
  width: 280px;
  max-height: calc(100% - 48px);
  overflow-y: auto;
  font:
    13.5px/1.4 HankenGrotesk-Regular,
    sans-serif;
}

#dev-panel h1 {
  margin: 0;
  font:
    22px HankenGrotesk-SemiBold,
    sans-serif;
}

#dev-panel h2 {
  margin: 22px 0 8px;
  font:
    11px HankenGrotesk-Medium,
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

#dev-panel p {
  margin: 4px 0 0;
}

#dev-panel :is(h2, p) {
  color: light-dark(#5c5c5c, #a3a3a3);
}

#dev-panel :is(a, button) {
  display: inline-block;
  margin: 0 6px 6px 0;
  padding: 8px 14px;
  border: 1px solid light-dark(#c4c4c4, #3d3d3d);
  border-radius: 999px;
  background: light-dark(#ffffff, #000000);
  color: inherit;
  font:
    13.5px HankenGrotesk-Medium,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

#dev-panel :is(a, button):hover {
  border-color: currentColor;
}

#dev-panel :is([aria-pressed='true'], [aria-current='true']) {
  background: light-dark(#0a0a0a, #f5f5f5);
  color: light-dark(#ffffff, #000000);
}

#dev-panel code {
  user-select: all;
}

#dev-panel [role='status'] {
  min-height: 3em;
  margin-top: 16px;
}

@media (width <= 768px) {
  .phone-frame {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  #dev-panel {
    display: none;
  }
}
