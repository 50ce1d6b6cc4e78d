/* React Native's defaults. They sit in a layer, so that any style given to an element wins over them. */
@layer elements {
  .box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    box-sizing: border-box;
    min-width: 0;
    min-height: 0;
    border: 0 solid;
  }

  button.box {
    margin: 0;
    padding: 0;
    background: none;
    touch-action: manipulation;
    user-select: none;
  }

  button.box:enabled {
    cursor: pointer;
  }

  .tints:enabled:active {
    background-color: var(--pressed) !important;
  }

  .fades:enabled:active {
    opacity: 0.75;
  }

  .words {
    box-sizing: border-box;
    margin: 0;
    border: 0 solid;
    font:
      14px -apple-system,
      BlinkMacSystemFont,
      'Segoe UI',
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
    unicode-bidi: plaintext;
  }

  .one-line,
  .clamped {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  .one-line {
    white-space: nowrap;
  }

  .clamped {
    display: -webkit-box;
    -webkit-box-orient: vertical;
  }
}
