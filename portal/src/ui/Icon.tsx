import { memo } from 'react';

interface IconProps {
  /** An export of `ionicons/icons`: a data URL of SVG text. */
  source: string;
}

/** Inlines the SVG, so that it takes the text colour. Without `memo`, each render parses it again. */
export const Icon = memo(function Icon({ source }: IconProps) {
  const svgText = source.slice(source.indexOf('<svg'));
  return <span className="icon" aria-hidden dangerouslySetInnerHTML={{ __html: svgText }} />;
});
