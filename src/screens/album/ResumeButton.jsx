export function ResumeButton() {
  return null;
}
