#share-dialog {
  width: min(860px, 90vw);
  border: none;
  border-radius: 12px;
}

#share-dialog h2 {
  margin-top: 0;
  font-size: 16px;
  overflow-wrap: anywhere;
}

#share-dialog pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

#share-dialog :is(pre, .sheet) {
  max-height: 60vh;
  margin-top: 8px;
  overflow: auto;
}

#share-dialog table {
  border-collapse: collapse;
  white-space: nowrap;
}

#share-dialog td {
  padding: 2px 8px;
  border: 1px solid #8886;
}

#share-dialog iframe {
  width: 100%;
  height: 65vh;
  border: 1px solid #8886;
  background: white;
}

#share-dialog :is(a, button) {
  display: inline-block;
  margin: 8px 8px 0 0;
  padding: 8px 16px;
}
