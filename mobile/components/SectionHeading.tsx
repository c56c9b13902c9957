import { AppText } from '@/components/AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" bold color="secondary">
      {title}
    </AppText>
  );
}
