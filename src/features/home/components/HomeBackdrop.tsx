import { BackdropCircle } from '@/components/layout';
import { useScreenSize } from '@/hooks/useScreenSize';

export function HomeBackdrop() {
  const scale = useScreenSize().isLarge ? 2 : 1;
  return (
    <>
      <BackdropCircle color="backdropCircle" position={{ left: -90 * scale, top: 50 }} size={260 * scale} />
      <BackdropCircle
        color="highlight"
        position={{ opacity: 0.7, right: -24 * scale, top: 90 - 70 * scale }}
        size={110 * scale}
      />
      <BackdropCircle
        color="selectedBackground"
        position={{ right: -90 * scale, top: 170 }}
        size={245 * scale}
      />
    </>
  );
}
