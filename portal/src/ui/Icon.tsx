interface IconProps {
  /** An export of `ionicons/icons`: a data URL of SVG text. */
  source: string;
}

/** Inlines the SVG, so that it takes the text colour. */
export function Icon({ source }: IconProps) {
  const svgText = source.slice(source.indexOf('<svg'));
  return <span className="icon" aria-hidden dangerouslySetInnerHTML={{ __html: svgText }} />;
}
