// Stands in for global.css, which only Metro can compile.
