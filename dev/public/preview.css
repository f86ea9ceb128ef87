/* The preview page and each phone's iframe load the same document. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #080b16;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Inside a phone */

.phone-document * {
  scrollbar-width: none;
}

/* env(safe-area-inset-*) is 0 in an iframe, so the element that measures it gets the phone's insets. */
.phone-document [style*='safe-area-inset'] {
  padding: var(--safe-area-insets) !important;
}

/* The preview page */

.preview {
  flex: 1;
  display: flex;
  align-items: flex-start;
  justify-content: safe center;
  gap: 28px;
  padding: 20px;
  overflow: auto;
  background: #1b1d29;
  color: #d9ddee;
  color-scheme: dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone {
  flex: none;
  overflow: hidden;
  border: 6px solid #000;
  border-radius: 48px;
  transform-origin: top;
  box-shadow: 0 0 0 1px #3a3f58;
}

/* A short window shrinks the phones. The margins give back the space that the transform frees. */
@media (max-height: 900px) {
  .phone {
    transform: scale(0.85);
    margin: 0 -30px -130px;
  }
}

@media (max-height: 770px) {
  .phone {
    transform: scale(0.7);
    margin: 0 -60px -260px;
  }
}

.phone-screen {
  position: relative;
  background: #242b4a;
}

.phone-screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  color-scheme: normal;
}

.phone-screen iframe.picture-in-picture {
  position: absolute;
  right: 16px;
  bottom: 56px;
  width: 240px;
  height: 180px;
  border-radius: 12px;
}

.status-bar,
.home-indicator {
  position: absolute;
  pointer-events: none;
}

.status-bar {
  inset: 0 32px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: #f6efe3;
  font-weight: 600;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #59607e;
}

.return-button {
  position: absolute;
  inset: 0;
  border: 0;
  background: transparent;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.return-button.locked {
  background: #000;
}

.panel {
  flex: none;
  width: 250px;
  accent-color: #ffbf6b;
}

.panel h1 {
  margin: 0;
  font-size: 17px;
}

.panel ol {
  margin: 8px 0;
  padding-left: 20px;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 10px 0;
  border: 1px solid #3a3f58;
  border-radius: 10px;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

.panel p {
  margin: 0;
  color: #a3aac6;
  font-size: 12px;
  line-height: 16px;
}
