<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Thabat preview</title>
  </head>
  <body dir="ltr">
    <div id="phone"></div>
    <nav aria-label="Preview scenarios">
      <h1>Thabat preview</h1>
      <a href="./">Your saved data</a>
      <a href="?sampleData=empty">No records</a>
      <a href="?sampleData=ramadan">Ramadan</a>
      <a href="?sampleData=ramadan&language=ar">Ramadan in Arabic</a>
      <a href="?sampleData=ramadan&language=ur">Ramadan in Urdu</a>
      <a href="?sampleData=ten-years&theme=dark">Ten years, dark</a>
      <a href="?sampleData=ramadan&journalLock=true&authResult=cancelled"
        >Locked journal</a
      >
      <a href="?sampleData=empty&location=denied">Location denied</a>
      <a href="?sampleData=ramadan&failWrites=true">Failing writes</a>
    </nav>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
