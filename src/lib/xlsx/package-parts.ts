import { escapeMarkup } from '../escape-markup';
import type { SheetImage, Workbook, Worksheet } from './workbook';
import { RELATIONSHIP_NAMESPACE, SCHEMA_ROOT, SPREADSHEET_NAMESPACE } from './xml';

const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';
export const WORKBOOK_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.spreadsheetml.sheet`;

/** Drawings are measured in English Metric Units. */
const EMU_PER_PIXEL = 9525;
const IMAGE_OFFSET = 2 * EMU_PER_PIXEL;

/** Relative to the archive's xl directory. */
export const PART_PATHS = {
  styles: 'styles.xml',
  sharedStrings: 'sharedStrings.xml',
  image: 'media/image1.png',
  getWorksheet: (sheetIndex: number): string => `worksheets/sheet${sheetIndex + 1}.xml`,
  getDrawing: (sheetIndex: number): string => `drawings/drawing${sheetIndex + 1}.xml`,
};

interface Part {
  path: string;
  xml: string;
}

/** `target` is relative to the part that has the relationship. */
interface Relationship {
  type: string;
  target: string;
}

export function getRelationshipId(index: number): string {
  return `rId${index + 1}`;
}

/** The relationships of a/b.xml are stored in a/_rels/b.xml.rels. An empty `sourcePath` is the archive itself. */
function buildRelationshipsPart(sourcePath: string, relationships: Relationship[]): Part {
  const elements = relationships.map(
    ({ type, target }, index) =>
      `<Relationship Id="${getRelationshipId(index)}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return {
    path: sourcePath.replace(/[^/]*$/, (fileName) => `_rels/${fileName}.rels`),
    xml: `<Relationships xmlns="${SCHEMA_ROOT}/package/2006/relationships">${elements.join('')}</Relationships>`,
  };
}

function renderContentTypes(workbookRelationships: Relationship[], drawingPaths: string[]): string {
  const renderOverride = (path: string, subtype: string): string =>
    `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${subtype}+xml"/>`;
  return [
    `<Types xmlns="${SCHEMA_ROOT}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    '<Default Extension="png" ContentType="image/png"/>',
    renderOverride('workbook.xml', 'spreadsheetml.sheet.main'),
    ...workbookRelationships.map(({ type, target }) => renderOverride(target, `spreadsheetml.${type}`)),
    ...drawingPaths.map((path) => renderOverride(path, 'drawing')),
    '</Types>',
  ].join('');
}

function renderSheetList(sheets: Worksheet[]): string {
  const elements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="${getRelationshipId(index)}"/>`,
  );
  return (
    `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">` +
    `<bookViews><workbookView/></bookViews><sheets>${elements.join('')}</sheets></workbook>`
  );
}

function renderDrawing({ width, height }: SheetImage): string {
  return [
    `<xdr:wsDr xmlns:xdr="${SCHEMA_ROOT}/drawingml/2006/spreadsheetDrawing"`,
    ` xmlns:a="${SCHEMA_ROOT}/drawingml/2006/main" xmlns:r="${RELATIONSHIP_NAMESPACE}"><xdr:oneCellAnchor>`,
    `<xdr:from><xdr:col>0</xdr:col><xdr:colOff>${IMAGE_OFFSET}</xdr:colOff>`,
    `<xdr:row>0</xdr:row><xdr:rowOff>${IMAGE_OFFSET}</xdr:rowOff></xdr:from>`,
    `<xdr:ext cx="${width * EMU_PER_PIXEL}" cy="${height * EMU_PER_PIXEL}"/>`,
    '<xdr:pic><xdr:nvPicPr><xdr:cNvPr id="1" name="Picture 1"/><xdr:cNvPicPr/></xdr:nvPicPr>',
    `<xdr:blipFill><a:blip r:embed="${getRelationshipId(0)}"/><a:stretch><a:fillRect/></a:stretch></xdr:blipFill>`,
    '<xdr:spPr><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></xdr:spPr></xdr:pic>',
    '<xdr:clientData/></xdr:oneCellAnchor></xdr:wsDr>',
  ].join('');
}

/** A drawing belongs to one sheet, but all drawings share the image file. */
function buildDrawingParts(sheetIndex: number, image: SheetImage): Part[] {
  const drawingPath = PART_PATHS.getDrawing(sheetIndex);
  const sheetPath = PART_PATHS.getWorksheet(sheetIndex);
  return [
    buildRelationshipsPart(`xl/${sheetPath}`, [{ type: 'drawing', target: `../${drawingPath}` }]),
    { path: `xl/${drawingPath}`, xml: renderDrawing(image) },
    buildRelationshipsPart(`xl/${drawingPath}`, [{ type: 'image', target: `../${PART_PATHS.image}` }]),
  ];
}

/** Returns the XML parts that do not depend on any cell. */
export function buildPackageParts({ sheets, image }: Workbook): Part[] {
  // The sheets come first, so that each has the relationship index that renderSheetList gives it.
  const workbookRelationships = [
    ...sheets.map((_, index) => ({ type: 'worksheet', target: PART_PATHS.getWorksheet(index) })),
    { type: 'styles', target: PART_PATHS.styles },
    { type: 'sharedStrings', target: PART_PATHS.sharedStrings },
  ];
  const imageSheetIndexes = sheets.flatMap((sheet, index) => (sheet.omitsImage ? [] : index));
  const drawingPaths = image ? imageSheetIndexes.map(PART_PATHS.getDrawing) : [];
  return [
    { path: '[Content_Types].xml', xml: renderContentTypes(workbookRelationships, drawingPaths) },
    buildRelationshipsPart('', [{ type: 'officeDocument', target: 'xl/workbook.xml' }]),
    { path: 'xl/workbook.xml', xml: renderSheetList(sheets) },
    buildRelationshipsPart('xl/workbook.xml', workbookRelationships),
    ...(image ? imageSheetIndexes.flatMap((index) => buildDrawingParts(index, image)) : []),
  ];
}
