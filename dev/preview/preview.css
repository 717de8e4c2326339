/* A phone draws neither permanent scroll bars nor focus outlines on text fields. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.scaled-text [style*='--scaled-size'] {
  font-size: var(--scaled-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  pointer-events: none;
}
.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  height: 47px;
  padding: 14px 28px 0 36px;
}
.status-time {
  flex: 1;
  font-size: 15px;
}

/* Generated content keeps the clock out of text queries in end-to-end tests. */
.status-time::before {
  content: attr(data-time);
}
.home-indicator {
  width: 134px;
  height: 5px;
  margin: 0 auto 7px;
  border-radius: 3px;
  background: currentColor;
}

.desktop-preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 24px;
  background: #dde1e8;
  color: #14171f;
  font:
    15px system-ui,
    sans-serif;
}
.desktop-preview iframe {
  width: 100%;
  height: 100%;
  clip-path: inset(0 round 44px);
}
.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border-radius: 44px;
  box-shadow:
    0 0 0 10px #14171f,
    0 24px 60px #14171f55;
}
.desktop-preview aside {
  display: grid;
  gap: 14px;
  width: 340px;
  padding: 20px;
  border-radius: 16px;
  background: white;
}
.desktop-preview h1 {
  font-size: 17px;
  font-weight: 700;
}
.desktop-preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.desktop-preview :is(select, input[type='text']) {
  width: 160px;
  padding: 8px;
  border-radius: 8px;
  background: #eff1f4;
}
.desktop-preview input:user-invalid {
  outline: 2px solid #c8202f;
}
.desktop-preview button {
  padding: 12px;
  border-radius: 12px;
  background: #2742f5;
  color: white;
  font-weight: 600;
}
