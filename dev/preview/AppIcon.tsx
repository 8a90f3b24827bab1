import { LogoPin } from '../../app/src/components/ui';

export function AppIcon() {
  return (
    <span className="app-icon">
      <LogoPin height={27} color="accent" checkColor="brand" />
    </span>
  );
}
