{% set is_english = language == "en" -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Wafira</title>
    <style>
      body { margin: 0; background: #f4f5f7; color: #1a1a1a; font: 16px/1.5 system-ui, sans-serif; }
      header { padding: 20px; background: #1b2a47; color: #fff; font-size: 20px; font-weight: 700; }
      main { max-width: 420px; margin: 0 auto; padding: 20px; }
      h1 { font-size: 24px; line-height: 1.3; }
      p { color: #444; }
      button { width: 100%; min-height: 54px; border: 0; border-radius: 12px; background: #b71f1f; color: #fff; font: inherit; font-weight: 700; }
    </style>
  </head>
  <body>
    <header>Wafira</header>
    <main>
      {% if not link %}
        <h1>Tautan ini tidak berlaku</h1>
        <p>Tautan berlaku 7 hari. Jika akun Anda dipakai orang lain, buka Wafira, pilih Masuk, lalu "Nomor atau e-mail hilang?".</p>
        <p lang="en">This link is not valid. If someone else is using your account, open Wafira, choose Sign in, then "Lost your number or e-mail?".</p>
      {% elif link.used_at and is_english %}
        <h1>Your accounts were frozen</h1>
        <p>No money can leave them until the bank reopens them, and every phone was signed out.</p>
        <p>To get your access back, open Wafira, choose Sign in, then "Lost your number or e-mail?". Our staff have been told, and will reopen your accounts once they have confirmed it is you.</p>
      {% elif link.used_at %}
        <h1>Rekening Anda telah dibekukan</h1>
        <p>Dana tidak bisa keluar sampai bank membukanya kembali, dan semua ponsel telah dikeluarkan.</p>
        <p>Untuk memulihkan akses, buka Wafira, pilih Masuk, lalu "Nomor atau e-mail hilang?". Petugas kami sudah menerima laporan ini dan akan membuka rekening setelah memastikan identitas Anda.</p>
      {% elif is_english %}
        <h1>Freeze your accounts?</h1>
        <p>Do this if you did not make the change that we told you about. No money can leave until the bank reopens them. We never ask for your PIN or a code here.</p>
        <form method="post"><button>Freeze my accounts</button></form>
      {% else %}
        <h1>Bekukan rekening Anda?</h1>
        <p>Lakukan ini jika bukan Anda yang membuat perubahan tersebut. Dana tidak bisa keluar sampai bank membukanya kembali. Kami tidak pernah meminta PIN atau kode di sini.</p>
        <form method="post"><button>Bekukan rekening saya</button></form>
      {% endif %}
    </main>
  </body>
</html>
