/** Props of an invisible component that lights the torch while it is mounted. */
export interface TorchProps {
  onUnavailable: () => void;
}
