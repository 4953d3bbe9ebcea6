export type ToggleProps = { label: string; on: boolean; onChange: (on: boolean) => void };
