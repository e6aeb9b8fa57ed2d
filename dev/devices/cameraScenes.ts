export const SCENE_SIZE = { width: 900, height: 1200 };

const PORTRAIT = `
  <path d="M-300 620C-300 330-190 290-150 240H150C190 290 300 330 300 620Z" fill="#3c5a73"/>
  <path d="M0-290C150-290 215-170 215-30C215 110 190 200 240 330C120 430-120 430-240 330C-190 200-215 110-215-30C-215-170-150-290 0-290Z" fill="#b5838d"/>
  <path d="M-170 190C-80 300 90 320 200 230M-200 290C-80 370 100 380 220 290" fill="none" stroke="#9c6b76" stroke-width="8"/>
  <ellipse cy="-15" rx="140" ry="185" fill="#dfae88"/>
  <path d="M-132-85C-100-215 100-215 132-85C70-150-70-150-132-85Z" fill="#6d4c55"/>
  <path d="M-95-66Q-60-86-28-68M95-66Q60-86 28-68" fill="none" stroke="#4a3328" stroke-width="9" stroke-linecap="round"/>
  <g fill="#fff"><ellipse cx="-60" cy="-28" rx="26" ry="14"/><ellipse cx="60" cy="-28" rx="26" ry="14"/></g>
  <g fill="#2f211a"><circle cx="-60" cy="-28" r="13"/><circle cx="60" cy="-28" r="13"/></g>
  <path d="M-20 46Q0 60 20 46" fill="none" stroke="#b9835f" stroke-width="7" stroke-linecap="round"/>
  <path d="M-46 92Q0 104 46 92Q0 136-46 92Z" fill="#b45a5a"/>`;

const ID_CARD_ROWS = [
  ['Nama', 'AISYAH PUTRI'],
  ['Tempat/Tgl Lahir', 'BANDUNG, 12-03-1995'],
  ['Jenis Kelamin', 'PEREMPUAN'],
  ['Alamat', 'JL. CIPAGANTI 45'],
  ['Kecamatan', 'COBLONG'],
  ['Pekerjaan', 'KARYAWAN SWASTA'],
  ['Kewarganegaraan', 'WNI'],
  ['Berlaku Hingga', 'SEUMUR HIDUP'],
]
  .map(
    ([label, value], index) =>
      `<text x="30" y="${190 + index * 33}">${label}</text><text x="215" y="${190 + index * 33}">: ${value}</text>`
  )
  .join('');

const ID_CARD = `
  <rect width="900" height="1200" fill="#5b4636"/>
  <path d="M0 210H900M0 520H900M0 860H900M0 1110H900" stroke="#4c392b" stroke-width="5"/>
  <g transform="translate(75 364) rotate(-1)" font-family="sans-serif" font-size="20" fill="#14212b">
    <rect x="6" y="10" width="750" height="473" rx="26" fill="#000" opacity=".3"/>
    <rect width="750" height="473" rx="26" fill="#a9d3ea"/>
    <g text-anchor="middle" font-size="27" font-weight="bold"><text x="375" y="50">PROVINSI JAWA BARAT</text><text x="375" y="82">KOTA BANDUNG</text></g>
    <text x="30" y="140" font-size="31" font-weight="bold">NIK : 3273025203950004</text>
    ${ID_CARD_ROWS}
    <svg x="540" y="125" width="180" height="235" viewBox="-300 -350 600 783"><rect x="-300" y="-350" width="600" height="783" fill="#c0392b"/>${PORTRAIT}</svg>
    <text x="630" y="415" text-anchor="middle" font-size="26" font-weight="bold" opacity=".45">CONTOH</text>
  </g>`;

const FACE = `
  <rect width="900" height="1200" fill="#c9c2b4"/>
  <rect x="620" y="90" width="280" height="420" fill="#e4e9ea" stroke="#aaa192" stroke-width="14"/>
  <g transform="translate(450 590) scale(1.3)">${PORTRAIT}</g>`;

/** Returns what the fake camera sees, as an SVG data URI: a specimen ID card, or its holder. */
export function getSceneUri(position: 'front' | 'back'): string {
  const { width, height } = SCENE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${position === 'front' ? FACE : ID_CARD}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
