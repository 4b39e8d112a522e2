import { THEMES } from './theme';

const { colors } = THEMES.light;

/** The PDF report's CSS. Rules and weights carry the structure, so that it prints without color. */
export const REPORT_STYLESHEET = `
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px Roboto, Helvetica, Arial, sans-serif; color: ${colors.secondary}; } }
* { box-sizing: border-box; margin: 0; }
body { font: 11.5px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; -webkit-text-size-adjust: none; }
h1 { font-size: 24px; color: ${colors.accent}; }
h2 { margin: 22px 0 8px; padding-bottom: 4px; border-bottom: 2px solid ${colors.accent}; font-size: 17px; break-after: avoid; }
h3 { margin-bottom: 4px; font-size: 12.5px; overflow-wrap: anywhere; }
.period { font-size: 13.5px; font-weight: 600; }
.note { color: ${colors.secondary}; font-size: 10px; }
p.note { margin: 2px 0 6px; }
.disclaimer { margin-top: 8px; padding: 7px 10px; border: 1px solid ${colors.muted}; border-radius: 6px; font-size: 10px; break-inside: avoid; }
body > .disclaimer:last-child { break-before: avoid; }
.opening { break-inside: avoid; }
.summary { break-after: page; }
.summary h2 { margin-top: 12px; }
.block { margin-bottom: 10px; break-inside: avoid; }
.half, .photo { display: inline-block; vertical-align: top; padding-right: 10px; }
.half { width: 50%; padding-right: 20px; }
.photo { width: 25%; }
.photo img { width: 100%; height: 205px; object-fit: contain; }
svg { display: block; width: 100%; height: auto; }
.figures { display: flex; flex-wrap: wrap; gap: 6px; }
.figure { flex: 1 1 18%; padding: 6px 10px; border: 1px solid ${colors.border}; border-radius: 6px; }
.summary .figure { flex: 0 1 calc(25% - 4.5px); padding: 4px 10px; }
.label { color: ${colors.secondary}; font-size: 10px; font-weight: 600; }
.value { font-size: 18px; font-weight: 700; }
table { width: 100%; border-collapse: collapse; font-size: 10.5px; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 2px 6px; text-align: left; vertical-align: top; overflow-wrap: break-word; max-width: 200px; }
th { border-bottom: 1px solid ${colors.text}; color: ${colors.secondary}; font-size: 10px; }
td { border-bottom: 1px solid ${colors.track}; }
.numeric { text-align: right; white-space: nowrap; }
.numeric + :not(.numeric) { padding-left: 16px; }
.unbroken { white-space: nowrap; }
.wide { width: 36%; max-width: none; overflow-wrap: anywhere; white-space: pre-line; }
.summary .wide { width: 46%; }
.summary td { padding-top: 1px; padding-bottom: 1px; }
`;
