/** Stands in for every icon in the screen tests. The journeys draw the real ones. */
export default function IconStub() {
  return null;
}
