export default function ScannerControls() {
  return null;
}
