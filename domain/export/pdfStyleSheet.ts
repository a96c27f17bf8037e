// iOS lays A4 out at about 744 × 1052 px and Android at 794 × 1123 px, so a section is 1000 px high with a fluid width.
export const PDF_STYLE_SHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { font-family: -apple-system, Roboto, sans-serif; color: #1f261b; overflow-wrap: anywhere; }
section { height: 1000px; padding: 52px 48px 0; display: flex; flex-direction: column; overflow: hidden; }
section + section { page-break-before: always; }
header { padding-bottom: 14px; border-bottom: 2px solid #437319; }
header p { font-size: 12px; font-weight: 600; color: #437319; }
h1 { margin-top: 2px; font-size: 22px; line-height: 1.25; }
main { flex: 1; min-height: 0; padding: 20px 0; display: flex; gap: 28px; }
figure { position: relative; width: 52%; display: flex; align-items: center; justify-content: center;
  border-radius: 8px; background: #f1f3ec; -webkit-print-color-adjust: exact; font-size: 13px; color: #5e6858; }
img { position: absolute; top: 20px; left: 20px; width: calc(100% - 40px); height: calc(100% - 40px);
  object-fit: contain; }
dl { flex: 1; min-width: 0; overflow: hidden; }
dt { font-size: 11px; font-weight: 600; color: #5e6858; }
dd + dt { padding-top: 10px; border-top: 1px solid #dfe3da; }
dd { margin: 2px 0 10px; font-size: 14px; line-height: 1.45; }
.total { font-size: 26px; font-weight: 700; line-height: 1.2; }
.compact { font-size: 9px; line-height: 1.25; }
.multiline { white-space: pre-wrap; }
footer { padding-top: 10px; border-top: 1px solid #dfe3da; font-size: 10px; line-height: 1.5; color: #5e6858; }
`;
