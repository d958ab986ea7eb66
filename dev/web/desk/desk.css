.desk {
  display: flex;
  flex: 1;
  min-height: 0;
  justify-content: center;
  gap: 20px;
  padding: 16px;
  background: #e9e1cf;
  color: #1b2420;
  font: 14px/1.45 'PlusJakartaSans-Regular';
  figure {
    display: flex;
    flex-direction: column;
    gap: 6px;
    margin: 0;
  }
  figcaption,
  b,
  dd,
  button {
    font-family: 'PlusJakartaSans-Bold';
    font-weight: normal;
  }
  figcaption {
    text-align: center;
  }
  iframe {
    flex: 1;
    width: 390px;
    max-height: 844px;
    border: 6px solid #1b2420;
    border-radius: 32px;
    background: #fbf6ec;
  }
  .panel {
    flex: 0 1 360px;
    overflow-y: auto;
    padding: 4px 20px 20px;
    border-radius: 20px;
    background: #fbf6ec;
    overflow-wrap: anywhere;
  }
  h1,
  h2 {
    margin: 16px 0 8px;
    font-family: 'Fraunces-Bold';
    font-weight: normal;
  }
  input,
  button {
    margin: 0 8px 8px 0;
    padding: 12px 16px;
    border: 1px solid #8c8a7e;
    border-radius: 22px;
  }
  input {
    width: 80px;
    font: inherit;
  }
  button {
    border: 0;
    background: #14553f;
    color: white;
    cursor: pointer;
  }
  dl div {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
  }
  dd {
    margin: 0;
    user-select: all;
  }
  details {
    padding: 8px 0;
    border-top: 1px solid #e8dfcd;
  }
  pre {
    font: inherit;
    white-space: pre-wrap;
  }
}
