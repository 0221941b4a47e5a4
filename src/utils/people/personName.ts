export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
