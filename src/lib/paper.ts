/** In points. Android takes the margin from the document's CSS and iOS from a print option, so both read it here. */
export const A4_PAGE = { width: 595, height: 842, margin: 36 } as const;
